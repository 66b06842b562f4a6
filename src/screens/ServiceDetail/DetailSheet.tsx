import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useVault } from '../../contexts/AppContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useStore';
import type { CodeSummary, ServiceSummary } from '../../lib/service';
import { changeService, deleteService } from '../../store/serviceThunks';

export type DetailSheetState =
  | { type: 'menu' | 'deleteService' }
  | { type: 'deleteCode' | 'markUnused'; code: CodeSummary };

interface DetailSheetProps {
  service: ServiceSummary;
  state: DetailSheetState;
  onChange: (state: DetailSheetState | null) => void;
  onOpenForm: (mode: 'addCodes' | 'replaceCodes') => void;
}

export function DetailSheet({
  service,
  state,
  onChange,
  onOpenForm,
}: DetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const vault = useVault();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const name = service.name ?? t('service.unreadableName');
  const closeSheet = (): void => onChange(null);

  switch (state.type) {
    case 'menu':
      return (
        <Sheet title={name} onClose={closeSheet}>
          <RowGroup>
            <ListRow
              label={t('detail.addCodes')}
              icon={Plus}
              onPress={() => onOpenForm('addCodes')}
            />
            <ListRow
              label={t('detail.replaceAllCodes')}
              icon={RefreshCw}
              onPress={() => onOpenForm('replaceCodes')}
            />
            <ListRow
              label={t('detail.deleteService')}
              icon={Trash}
              isDestructive
              onPress={() => onChange({ type: 'deleteService' })}
            />
          </RowGroup>
        </Sheet>
      );
    case 'deleteService':
      return (
        <ConfirmSheet
          icon={Trash}
          title={t('detail.deleteTitle', { name })}
          body={t('detail.deleteBody', { count: service.totalCount })}
          challenge={{ label: t('form.name'), expectedText: name }}
          confirmLabel={t('detail.deleteService')}
          onConfirm={async () => {
            await dispatch(deleteService(service.id));
            showToast(t('detail.serviceDeleted'), Trash);
          }}
          onClose={closeSheet}
        />
      );
    case 'deleteCode':
      return (
        <ConfirmSheet
          icon={Trash}
          title={t('detail.deleteCodeTitle', {
            number: state.code.displayNumber,
          })}
          body={t('detail.deleteCodeBody')}
          confirmLabel={t('detail.deleteCode')}
          onConfirm={() =>
            dispatch(changeService(() => vault.deleteCode(state.code.id))).then(
              closeSheet,
            )
          }
          onClose={closeSheet}
        />
      );
    case 'markUnused':
      return (
        <ConfirmSheet
          icon={Undo2}
          tone="warning"
          title={t('detail.markUnusedTitle', {
            number: state.code.displayNumber,
          })}
          body={t('detail.markUnusedBody')}
          confirmLabel={t('detail.markUnused')}
          onConfirm={() =>
            dispatch(
              changeService(() => vault.markCodeUnused(state.code.id)),
            ).then(closeSheet)
          }
          onClose={closeSheet}
        />
      );
  }
}
