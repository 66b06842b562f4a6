import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Sheet } from '../../components/ui/Sheet';
import type { RouteProps } from '../../navigators/types';
import licenses from './licenses.json';

interface License {
  name: string;
  license: string;
  text: string;
}

export function LicensesScreen({
  navigation,
}: RouteProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  return (
    <ScrollScreen
      header={
        <Header
          title={t('about.licenses')}
          onBack={() => navigation.goBack()}
        />
      }
      sheet={
        openLicense && (
          <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
            <AppText variant="footnote" color="textMuted">
              {openLicense.text}
            </AppText>
          </Sheet>
        )
      }
    >
      <RowGroup>
        {licenses.map((entry: License) => (
          <ListRow
            key={entry.name}
            label={entry.name}
            description={entry.license}
            onPress={() => setOpenLicense(entry)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
