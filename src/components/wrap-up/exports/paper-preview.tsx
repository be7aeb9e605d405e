import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { ThemeView } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Column, Report, TableSection } from '@/lib/reports/report';

function PreviewRow({
  cells,
  columns,
  isTotal,
}: {
  cells: string[];
  columns: Column[];
  isTotal?: boolean;
}): ReactNode {
  return (
    <View
      accessible
      className={cn('flex-row py-0.5', isTotal && 'mt-0.5 border-t border-foreground')}
    >
      {columns.map(({ widthPercent, style }, index) => (
        <Text
          key={index}
          className={cn(
            'text-[8.5px] leading-3 text-foreground narrow:text-[6.5px]',
            isTotal || style === 'group' || style === 'strong' ? 'font-strong' : 'font-body',
            style === 'end' ? 'text-right' : 'pr-0.5'
          )}
          style={{ width: `${widthPercent}%` }}
        >
          {cells[index]}
        </Text>
      ))}
    </View>
  );
}

function PreviewSection({ title, columns, rows, totalRow }: TableSection): ReactNode {
  return (
    <View className="pt-3.5">
      <View className="mb-1 border-b border-border pb-0.5">
        <Text className="font-heading text-xs text-primary">{title}</Text>
      </View>
      {rows.map((cells, index) => (
        <PreviewRow key={index} cells={cells} columns={columns} />
      ))}
      {totalRow && <PreviewRow isTotal cells={totalRow} columns={columns} />}
    </View>
  );
}

/** A scaled-down page. Paper is light in both themes. */
export function PaperPreview({ report }: { report: Report<TableSection> }): ReactNode {
  return (
    <ThemeView
      colorScheme="light"
      className="min-h-[460px] rounded-sm border border-border bg-surface p-4"
    >
      <View aria-label={t('common.preview')}>
        {report.label !== undefined && (
          <Text className="font-strong text-[8px] uppercase tracking-wider text-primary">
            {report.label}
          </Text>
        )}
        <Text className="font-heading text-xl text-foreground">{report.title}</Text>
        <Text className="font-body text-[9px] leading-3 text-muted-foreground">
          {report.subtitle}
        </Text>
        {report.sections.map((section) => (
          <PreviewSection key={section.title} {...section} />
        ))}
      </View>
    </ThemeView>
  );
}
