import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND, toMillis } from '../../../rules/time.js';
import { selectClockOffset, ticked } from '../../redux/slices/clock.slice';
import { selectWalk } from '../offers/offerText';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';

const GLIDE = { duration: SECOND, easing: Easing.linear };

const minutesAndSeconds = (millis) => dayjs.utc(Math.ceil(millis / SECOND) * SECOND).format('mm:ss');

/** The time left by the server's clock. It is read afresh each second, so a sleeping phone loses none. */
function useTimeLeft(expiresAt) {
  const dispatch = useDispatch();
  const offset = useSelector(selectClockOffset);
  const [phoneNow, setPhoneNow] = useState(() => Date.now());
  const timeLeft = Math.max(0, toMillis(expiresAt) - offset - phoneNow);
  useEffect(() => {
    // The rest of the screen follows a slower tick, and must not show a dead code meanwhile.
    if (timeLeft === 0) dispatch(ticked(Date.now()));
    const timer = setTimeout(() => setPhoneNow(Date.now()), timeLeft % SECOND || SECOND);
    return () => clearTimeout(timer);
  }, [dispatch, timeLeft]);
  return timeLeft;
}

export function Countdown({ code }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lifetime = toMillis(code.expiresAt) - toMillis(code.createdAt);
  const timeLeft = Math.min(lifetime, useTimeLeft(code.expiresAt));
  const walk = useSelector((state) => selectWalk(state, code.cafe)?.sentence);
  const share = timeLeft / lifetime;
  const shrink = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(share, GLIDE) }] }));
  return (
    <View style={styles.countdown}>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, shrink]} />
      </View>
      <Text variant="small" color="muted" centred>
        <Text role="timer" variant="title" style={styles.digits}>
          {minutesAndSeconds(timeLeft)}
        </Text>
        {` ${[t('code.left'), walk].filter(Boolean).join(' · ')}`}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  countdown: { gap: space.md },
  track: {
    height: space.xs + space.xxs,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
  digits: { fontVariant: ['tabular-nums'] },
}));
