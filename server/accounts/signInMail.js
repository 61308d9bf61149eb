import { SIGN_IN_CODE_LIFETIME } from '../../rules/signIn.js';
import { MINUTE } from '../../rules/time.js';

const MINUTES = SIGN_IN_CODE_LIFETIME / MINUTE;

const MAILS = {
  en: (code) => ({
    subject: `${code} is your Cafe Discount Deals code`,
    text:
      `Your sign-in code is ${code}\n\nIt works once, for ${MINUTES} minutes.\n` +
      'If you did not ask for it, you can ignore this e-mail.\n',
  }),
  tr: (code) => ({
    subject: `${code} Cafe Discount Deals giriş kodunuz`,
    text:
      `Giriş kodunuz: ${code}\n\nKod ${MINUTES} dakika geçerlidir ve bir kez kullanılır.\n` +
      'Bu kodu siz istemediyseniz e-postayı yok sayabilirsiniz.\n',
  }),
};

/** The first is the default. */
export const MAIL_LANGUAGES = Object.keys(MAILS);

export const signInMail = (code, language = MAIL_LANGUAGES[0]) => MAILS[language](code);
