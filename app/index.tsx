export { HomeScreen as default } from '@/components/screens/home/home-screen';
