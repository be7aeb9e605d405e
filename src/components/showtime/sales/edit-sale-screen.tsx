import { zodResolver } from '@hookform/resolvers/zod';
import PackageIcon from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { saveSale, voidSale } from '@/api/sales/ledger';
import { useLedger } from '@/api/sales/use-ledger';
import { useEventMoneyFormat } from '@/api/use-formats';
import { useNowMs } from '@/api/use-now';
import { DateTimeField } from '@/components/shared/fields/date-fields';
import { RecordRoute } from '@/components/shared/routing';
import {
  Button,
  FieldError,
  FormScreen,
  SegmentsField,
  SelectSheet,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { addUnit, toCartItem } from '@/lib/pricing/cart';
import { createSaleFormSchema, toSaleFormValues } from '@/lib/sales/sale-form';
import { quoteEditedSale } from '@/lib/sales/sale-items';
import type { Product } from '@/types/catalog';
import { PAYMENT_METHODS, type Sale } from '@/types/sale';

import { CartEditor } from '../cart/cart-editor';
import { useStockConfirmation } from '../cart/use-stock-confirmation';

const METHOD_OPTIONS = PAYMENT_METHODS.map((method) => ({
  value: method,
  label: t(`sales.methods.${method}`),
}));

function AddProductButton({ onAdd }: { onAdd: (product: Product) => void }): ReactNode {
  const { products } = useEventData();
  const money = useEventMoneyFormat();
  const sheet = useDisclosure();
  const source = {
    title: t('products.add'),
    searchLabel: t('products.search'),
    listOptions: () =>
      products.map(({ id, name, priceMinor }) => ({
        value: id,
        label: name,
        description: money.formatAmount(priceMinor),
      })),
  };

  function addProduct(productId: string): void {
    const product = products.find(({ id }) => id === productId);
    if (product) onAdd(product);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        icon={PackageIcon}
        label={t('products.add')}
        isDisabled={products.length === 0}
        onPress={sheet.onOpen}
      />
      <SelectSheet {...sheet} source={source} value="" onChange={addProduct} />
    </>
  );
}

function SaleForm({ sale }: { sale: Sale }): ReactNode {
  const app = useApp();
  const data = useEventData();
  const money = useEventMoneyFormat();
  const confirmStock = useStockConfirmation();
  const defaultValues = toSaleFormValues(sale, data.event.timeZone);
  const form = useForm({
    resolver: zodResolver(createSaleFormSchema(sale, data, useNowMs())),
    defaultValues,
  });
  const { field: cartField, fieldState } = useController({ control: form.control, name: 'cart' });
  const quote = quoteEditedSale(sale, cartField.value, data);

  return (
    <FormScreen
      title={t('sales.form.title')}
      form={form}
      saveLabel={t('sales.form.save')}
      confirmSave={({ lines }) => confirmStock(lines, sale.lines)}
      onSave={(editedSale) => saveSale(app, editedSale)}
      deletion={{
        label: t('sales.form.void'),
        title: t('sales.form.voidTitle', { amount: money.formatAmount(sale.totalMinor) }),
        message: t('sales.form.voidMessage'),
        confirmLabel: t('sales.form.voidConfirm'),
        notice: t('sales.voidedNotice'),
        onDelete: () => voidSale(app, sale),
      }}
    >
      <CartEditor cart={cartField.value} quote={quote} onChange={cartField.onChange}>
        <FieldError message={fieldState.error?.message} />
        <AddProductButton
          onAdd={(product) => cartField.onChange(addUnit(cartField.value, toCartItem(product)))}
        />
      </CartEditor>
      <SegmentsField
        control={form.control}
        name="method"
        label={t('sales.form.method')}
        options={METHOD_OPTIONS}
      />
      <DateTimeField
        control={form.control}
        name="localDateTime"
        label={t('sales.form.time')}
        suggestedValue={defaultValues.localDateTime}
      />
    </FormScreen>
  );
}

export function EditSaleScreen(): ReactNode {
  return (
    <RecordRoute records={useLedger().sales}>{(sale) => <SaleForm sale={sale} />}</RecordRoute>
  );
}
