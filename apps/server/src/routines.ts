import { photoCleanUp } from './features/media';
import { refundRunner } from './features/money';
import { mailRunner, noticeRunner, pushReceiptRunner, pushRunner } from './features/notifications';
import { expiryRoutine } from './features/orders';
import {
  deleteExpiredCodes,
  deleteExpiredResetLinks,
  forgetExpiredSessions,
} from './features/people';
import { HOUR, MINUTE } from './infra/clock';
import { forgetOldOutcomes, forgetSignedOutOutcomes } from './infra/idempotency';
import { outsideChangeRunner } from './infra/live/outside-changes';
import { forgetFailedJobs } from './infra/outbox/outbox-store';
import { forgetOldTries } from './infra/rate-limit';
import type { Routine } from './infra/scheduler';

const tidyUp: Routine = {
  name: 'tidy-up',
  everySeconds: HOUR,
  async run(services) {
    await forgetExpiredSessions(services);
    await deleteExpiredCodes(services.db, services.clock.now());
    await deleteExpiredResetLinks(services.db, services.clock.now());
    await forgetFailedJobs(services);
    await forgetOldOutcomes(services);
    await forgetOldTries(services);
  },
};

const signedOutKeys: Routine = {
  name: 'signed-out-keys',
  everySeconds: MINUTE,
  run: forgetSignedOutOutcomes,
};

/** All of the server's background work. */
export const routines = [
  expiryRoutine,
  refundRunner,
  noticeRunner,
  pushRunner,
  pushReceiptRunner,
  mailRunner,
  outsideChangeRunner,
  tidyUp,
  signedOutKeys,
  photoCleanUp,
];
