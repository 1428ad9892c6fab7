import { deferred } from '@/components/shell/deferred';

export default deferred('PracticeScreen');
