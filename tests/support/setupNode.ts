import { runCleanups } from './cleanups';
import { disableKeepAlive } from './disableKeepAlive';

disableKeepAlive();
afterEach(runCleanups);
