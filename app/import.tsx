export { ImportScreen as default } from '@/components/import/ImportScreen';
