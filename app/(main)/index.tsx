export { ListsHome as default } from '@/components/lists/ListsHome';
