import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SelectionMark } from '../../components/ui/SelectionMark';
import type { ServiceSummary } from '../../lib/service';

interface ServiceChoiceRowProps {
  service: ServiceSummary;
  isChosen: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: () => void;
}

/** One slice of a card, because a virtualised list cannot wrap its rows in one. */
export function ServiceChoiceRow({
  service,
  isChosen,
  isFirst,
  isLast,
  onToggle,
}: ServiceChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}
    >
      <ListRow
        role="checkbox"
        label={service.name ?? t('service.unreadableName')}
        description={service.accountLabel}
        value={t('common.codeCount', { count: service.totalCount })}
        leading={<Avatar name={service.name} size={34} />}
        trailing={<SelectionMark shape="checkbox" isSelected={isChosen} />}
        isChecked={isChosen}
        onPress={onToggle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  joinedAbove: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
