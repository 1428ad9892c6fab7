import { deferred } from '@/components/shell/deferred';

export default deferred('BanachScreen');
