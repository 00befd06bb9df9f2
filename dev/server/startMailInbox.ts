import { PORTS } from '../ports';

const LOOPBACK_ADDRESS = '127.0.0.1';

async function startMailInbox(): Promise<void> {
  // maildev is an ES module without a CommonJS export, and tsx runs this file as CommonJS.
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: PORTS.smtp,
    webIp: LOOPBACK_ADDRESS,
    web: PORTS.inbox,
  });
  await inbox.start();
  console.log(`Mail inbox, where sign-in codes arrive: http://${LOOPBACK_ADDRESS}:${PORTS.inbox}`);
}

startMailInbox().catch((error: unknown) => {
  console.error('The mail inbox was not started.', error);
  process.exit(1);
});
