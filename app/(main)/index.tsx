export { ListsHome as default } from '@/components/home/ListsHome';
