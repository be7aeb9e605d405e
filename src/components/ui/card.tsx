import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from './text';
import { usePalette } from './theme/theme';

type ContainerProps = { className?: string; children: ReactNode };

export function Card({
  title,
  className,
  children,
}: ContainerProps & { title?: string }): ReactNode {
  return (
    <View className={cn('gap-3 rounded-2xl bg-surface p-4', className)}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function SummaryCard({
  tone = 'primary',
  className,
  children,
}: ContainerProps & { tone?: 'primary' | 'error' }): ReactNode {
  const palette = usePalette();
  return (
    <Card className={cn('overflow-hidden', className)}>
      <LinearGradient
        colors={[palette[`${tone}-container`], palette.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A card of rows with dividers between them. */
export function RowGroup({ className, children }: ContainerProps): ReactNode {
  return (
    <Card className={cn('gap-0 py-0', className)}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

type RowGroupItemProps = ContainerProps & { isFirst: boolean; isLast: boolean };

/** One row of a `RowGroup`, for virtualized lists, whose rows have no common parent. */
export function RowGroupItem({
  isFirst,
  isLast,
  className,
  children,
}: RowGroupItemProps): ReactNode {
  return (
    <View
      className={cn(
        'bg-surface px-4',
        isFirst && 'rounded-t-2xl',
        isLast && 'rounded-b-2xl',
        className
      )}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
