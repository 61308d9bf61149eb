import { OperatorError } from '../OperatorError.js';
import { tuneV8 } from './support/tuneV8.js';
import { withDatabase } from './support/withDatabase.js';
import { readConfig } from '../config.js';

async function run() {
  const settings = readConfig(process.env);
  const missing = ['SMTP_URL', 'MAIL_FROM'].filter((name) => !settings[name]);
  if (missing.length > 0) {
    throw new OperatorError(
      `serve needs ${missing.join(' and ')} to mail sign-in codes. To try the app without mail, run "cafe-deals demo".`,
    );
  }
  tuneV8();
  const { smtpMailer } = await import('../accounts/mailers.js');
  const { isDemoDatabase } = await import('../demo/marker.js');
  const { runServer } = await import('./support/runServer.js');
  const { buildApp } = await import('../app.js');

  await withDatabase({}, async (db, config) => {
    if (await isDemoDatabase(db.read)) {
      throw new OperatorError("This is a demo's database, with made-up offers. Set DATABASE_URL to another.");
    }
    await runServer(await buildApp({ db, config, mailer: smtpMailer(config) }));
  });
}

export default function addServe(program) {
  program
    .command('serve')
    .description('serve the API and the web app; needs SMTP_URL and MAIL_FROM')
    .action(run);
}
