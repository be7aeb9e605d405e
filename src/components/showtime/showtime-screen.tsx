import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ReadableColumn, Segments } from '@/components/ui';
import { t } from '@/lib/i18n';

import { ExpensesSection } from './expenses/expenses-section';
import { FinancesSection } from './finances/finances-section';
import { PeopleSection } from './people/people-section';
import { SalesSection } from './sales/sales-section';
import { SalePad } from './sell/sale-pad';

const SECTIONS = ['sell', 'sales', 'expenses', 'people', 'finances'] as const;
const SECTION_OPTIONS = SECTIONS.map((section) => ({
  value: section,
  label: t(`showtime.${section}`),
}));

export function ShowtimeScreen(): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('sell');
  return (
    <View className="flex-1">
      <View className="w-full max-w-2xl self-center px-4 pb-2">
        <Segments role="tab" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      </View>
      {section === 'sell' ? (
        <SalePad />
      ) : (
        <ReadableColumn>
          {section === 'sales' && <SalesSection onSell={() => setSection('sell')} />}
          {section === 'expenses' && <ExpensesSection />}
          {section === 'people' && <PeopleSection />}
          {section === 'finances' && <FinancesSection />}
        </ReadableColumn>
      )}
    </View>
  );
}
