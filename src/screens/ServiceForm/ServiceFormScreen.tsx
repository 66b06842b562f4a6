import Gauge from 'lucide-react-native/icons/gauge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { TextField } from '../../components/ui/TextField';
import { useService } from '../../hooks/useService';
import type { RouteProps } from '../../navigators/types';
import { SPACING } from '../../theme/tokens';
import { CodesSection } from './CodesSection';
import { FORM_MODES } from './formModes';
import { FormSheet } from './FormSheet';
import { SavedCodesNotice } from './SavedCodesNotice';
import { useScrollToProblem } from './useScrollToProblem';
import { useServiceForm } from './useServiceForm';
import { useThresholdLabel } from './useThresholdLabel';

export function ServiceFormScreen(
  props: RouteProps<'ServiceForm'>,
): ReactElement {
  const { navigation, route } = props;
  const { mode, serviceId } = route.params;
  const { hasDetails, hasCodes, replacesCodes } = FORM_MODES[mode];
  const { t } = useTranslation();
  const getThresholdLabel = useThresholdLabel();
  const service = useService(serviceId);
  const form = useServiceForm(props, service);
  const { draft, updateDraft } = form;
  const shouldSuggestEmptyThreshold =
    form.preview.rows.length === 1 && draft.lowThreshold !== 0;

  const {
    scrollRef,
    contentRef,
    invalidRowRef,
    scrollToTop,
    scrollToInvalidRow,
  } = useScrollToProblem();

  function handleSave(): void {
    const blockedSection = form.submit();
    if (blockedSection === 'details' && !form.getFieldError('notes')) {
      scrollToTop();
    } else if (blockedSection === 'codes') {
      scrollToInvalidRow();
    }
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <Header
          title={t(`form.title.${mode}`)}
          onBack={() => navigation.goBack()}
        />
      }
      sheet={
        form.sheet && (
          <FormSheet
            state={form.sheet}
            form={form}
            savedUnusedCount={service?.remainingCount ?? 0}
          />
        )
      }
      hasFooterDivider
      footer={
        <>
          {form.submitError && <Banner tone="danger" text={form.submitError} />}
          <Button
            label={t('form.save')}
            isLoading={form.isSaving}
            onPress={handleSave}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {hasDetails ? (
          <>
            <TextField
              label={t('form.name')}
              autoCapitalize="words"
              value={draft.name}
              onChangeText={(name) => updateDraft({ name })}
              error={form.getFieldError('name')}
            />
            <TextField
              label={t('form.accountLabel')}
              isOptional
              placeholder={t('form.accountPlaceholder')}
              keyboardType="email-address"
              value={draft.accountLabel}
              onChangeText={(accountLabel) => updateDraft({ accountLabel })}
              error={form.getFieldError('accountLabel')}
            />
          </>
        ) : (
          <AppText color="textMuted">
            {service?.name ?? t('service.unreadableName')}
          </AppText>
        )}
        {replacesCodes && (
          <Banner tone="warning" text={t('form.replaceNotice')} />
        )}
        {hasCodes && (
          <CodesSection
            form={form}
            invalidRowRef={invalidRowRef}
            notice={
              mode === 'addCodes' && (
                <SavedCodesNotice
                  serviceId={serviceId}
                  newCodes={form.preview.rows}
                  onReplace={() =>
                    navigation.setParams({ mode: 'replaceCodes' })
                  }
                />
              )
            }
          />
        )}
        {hasDetails && (
          <>
            {shouldSuggestEmptyThreshold && (
              <Banner
                tone="neutral"
                text={t('form.singleCodeHint')}
                action={{
                  label: t('form.singleCodeAction'),
                  onPress: () => updateDraft({ lowThreshold: 0 }),
                }}
              />
            )}
            <TextField
              label={t('form.notes')}
              isOptional
              multiline
              autoCapitalize="sentences"
              value={draft.notes}
              onChangeText={(notes) => updateDraft({ notes })}
              error={form.getFieldError('notes')}
            />
            <RowGroup>
              <ListRow
                label={t('form.threshold')}
                icon={Gauge}
                value={getThresholdLabel(draft.lowThreshold)}
                onPress={() => form.setSheet({ type: 'threshold' })}
              />
              {mode === 'edit' && (
                <ListRow
                  label={t('detail.replaceAllCodes')}
                  icon={RefreshCw}
                  onPress={() =>
                    navigation.setParams({ mode: 'editAndReplaceCodes' })
                  }
                />
              )}
            </RowGroup>
          </>
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
