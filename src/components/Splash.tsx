import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../theme/useTheme';
import { AppMark } from './AppMark';

/** An opaque cover with the app mark: the launch state and the privacy overlay. */
export function Splash(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={[StyleSheet.absoluteFill, styles.splash]}
    >
      <AppMark size={96} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  splash: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
