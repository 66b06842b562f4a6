import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Input } from '../../components/ui/Input';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} />
      <Input
        role="searchbox"
        label={t('list.search')}
        placeholder={t('list.search')}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label={t('list.clearSearch')}
          icon={X}
          size={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  input: { minHeight: MIN_TARGET_SIZE, padding: SPACING.sm },
}));
