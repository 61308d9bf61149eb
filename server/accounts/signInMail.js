import { SIGN_IN_CODE_LIFETIME } from '../../rules/signIn.js';
import { MINUTE } from '../../rules/time.js';

const MINUTES = SIGN_IN_CODE_LIFETIME / MINUTE;

const MAILS = {
  en: (code) => ({
    subject: `${code} is your Cafe Deals code`,
    text:
      `Your sign-in code is ${code}\n\nIt works once, for ${MINUTES} minutes.\n` +
      'If you did not ask for it, you can ignore this e-mail.\n',
  }),
  tr: (code) => ({
    subject: `${code} Kafe Fırsatları giriş kodun`,
    text:
      `Giriş kodun: ${code}\n\nKod ${MINUTES} dakika geçerlidir ve bir kez kullanılır.\n` +
      'Bu kodu sen istemediysen e-postayı yok sayabilirsin.\n',
  }),
};

/** The first is the default. */
export const MAIL_LANGUAGES = Object.keys(MAILS);

export const signInMail = (code, language = MAIL_LANGUAGES[0]) => MAILS[language](code);
