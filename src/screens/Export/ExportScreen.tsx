import FileCheck from 'lucide-react-native/icons/file-check';
import FileDown from 'lucide-react-native/icons/file-down';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useAppSelector } from '../../hooks/useStore';
import type { ServiceSummary } from '../../lib/service';
import type { RouteProps } from '../../navigators/types';
import { SPACING } from '../../theme/tokens';
import { ExportFields } from './ExportFields';
import { ExportFooter } from './ExportFooter';
import { ExportReviewSheet } from './ExportReviewSheet';
import { ServiceChoiceRow } from './ServiceChoiceRow';
import { useExport } from './useExport';
import type { Destination } from './useExport';
import { useExportForm } from './useExportForm';

function renderScrollView(
  scrollProps: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return (
    <KeyboardAwareScrollView {...scrollProps} bottomOffset={SPACING.xxl} />
  );
}

export function ExportScreen({
  navigation,
}: RouteProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const services = useAppSelector((state) => state.services.items);
  const form = useExportForm(services);
  const { state, start, cancelReview } = useExport(
    form.serviceIds,
    form.password,
  );
  const listRef = useRef<FlatList<ServiceSummary>>(null);
  const header = (
    <Header title={t('export.title')} onBack={() => navigation.goBack()} />
  );

  function submit(destination: Destination): void {
    Keyboard.dismiss();
    if (form.validate()) {
      start(destination);
    } else {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }

  if (services.length === 0) {
    return (
      <ScrollScreen header={header}>
        <Message
          icon={FileDown}
          title={t('export.emptyTitle')}
          body={t('export.emptyBody')}
        />
      </ScrollScreen>
    );
  }
  if (state.status === 'saved') {
    return (
      <ScrollScreen
        header={header}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <Message
          icon={FileCheck}
          tone="ok"
          title={t('export.savedTitle')}
          body={t('export.savedBody')}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={header}
      sheet={
        state.status === 'review' && (
          <ExportReviewSheet
            inspection={state.inspection}
            onConfirm={() => start(state.destination, true)}
            onClose={cancelReview}
          />
        )
      }
    >
      <FlatList
        ref={listRef}
        data={form.isChoosing ? services : []}
        keyExtractor={(service) => service.id}
        renderItem={({ item, index }) => (
          <ServiceChoiceRow
            service={item}
            isChosen={form.chosenIds.has(item.id)}
            isFirst={index === 0}
            isLast={index === services.length - 1}
            onToggle={() => form.toggleService(item.id)}
          />
        )}
        ListHeaderComponent={<ExportFields form={form} />}
        renderScrollComponent={renderScrollView}
        removeClippedSubviews={false}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <ExportFooter
        state={state}
        formError={form.errors.selection}
        onSubmit={submit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
