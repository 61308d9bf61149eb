import { clockText, dateTimeText, daysFrom } from '../../config/format';
import { i18n } from '../../config/i18n';
import { selectNow } from '../../redux/slices/clock.slice';
import { selectCodeStatus } from '../../redux/slices/codes.slice';

export const STATUS_LOOKS = {
  open: { tone: 'brand', icon: 'qrcode' },
  redeemed: { tone: 'success', icon: 'check-circle-outline' },
  expired: { tone: 'danger', icon: 'clock-alert-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

const TIME_FIELDS = {
  open: 'expiresAt',
  redeemed: 'redeemedAt',
  expired: 'expiresAt',
  cancelled: 'createdAt',
};

/** { status, label, when }, where `when` is the time that matters most in that status. */
export function selectCodeText(state, code) {
  const now = selectNow(state);
  const status = selectCodeStatus(state, code);
  const time = code[TIME_FIELDS[status]];
  return {
    status,
    label: i18n.t(`codeStatus.${status}`),
    when: daysFrom(now, time) === 0 ? clockText(time) : dateTimeText(time, now),
  };
}
