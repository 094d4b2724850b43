export { changeStatus } from '@/stores/planActions';
