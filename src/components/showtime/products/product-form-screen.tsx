import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useFormContext } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { deleteProduct, saveProduct } from '@/api/catalog/actions';
import { useEventData } from '@/api/events/current-event';
import { useLedger } from '@/api/sales/use-ledger';
import { useEventMoneyFormat } from '@/api/use-formats';
import { useRecordId } from '@/api/use-record-id';
import { PhotoField } from '@/components/shared/photos/photo-field';
import { RecordRoute } from '@/components/shared/routing';
import {
  ControlledChips,
  FieldRow,
  FormScreen,
  MoneyField,
  RowGroup,
  SwitchField,
  TextField,
} from '@/components/ui';
import {
  createProductFormSchema,
  type ProductFormValues,
  toProductFormValues,
} from '@/lib/catalog/product-form';
import { listCategories } from '@/lib/catalog/products';
import { removeById } from '@/lib/collections';
import { t } from '@/lib/i18n';
import type { Product } from '@/types/catalog';

type ProductFormProps = {
  product?: Product;
  initialCategory?: string;
  onAddAnother?: (category: string) => void;
};

const PHOTO_MAX_SIDE_PIXELS = 512;

function ProductFields({ isNew }: { isNew: boolean }): ReactNode {
  const { control } = useFormContext<ProductFormValues>();
  const money = useEventMoneyFormat();
  const categoryOptions = listCategories(useEventData().products).map((category) => ({
    value: category,
    label: category,
  }));
  return (
    <>
      <TextField control={control} name="name" label={t('products.form.name')} autoFocus={isNew} />
      <FieldRow>
        <MoneyField control={control} name="price" label={t('fields.price')} money={money} />
        <TextField
          control={control}
          name="stock"
          label={t('products.form.stock')}
          placeholder={t('products.form.untracked')}
          keyboardType="number-pad"
        />
      </FieldRow>
      <TextField
        control={control}
        name="category"
        label={t('fields.category')}
        placeholder={t('common.optional')}
        returnKeyType="done"
      />
      {categoryOptions.length > 0 && (
        <ControlledChips control={control} name="category" options={categoryOptions} />
      )}
      <PhotoField
        control={control}
        name="photos"
        label={t('products.form.photo')}
        maxCount={1}
        maxSidePixels={PHOTO_MAX_SIDE_PIXELS}
      />
      <RowGroup>
        <SwitchField control={control} name="active" label={t('products.form.active')} />
      </RowGroup>
    </>
  );
}

function ProductForm({ product, initialCategory, onAddAnother }: ProductFormProps): ReactNode {
  const app = useApp();
  const id = useRecordId(product);
  const { event, products, bundles } = useEventData();
  const context = {
    product,
    otherRecords: [...removeById(products, id), ...bundles],
    soldCounts: useLedger().soldCounts,
    money: useEventMoneyFormat(),
  };
  const values = toProductFormValues(context);
  const form = useForm({
    resolver: zodResolver(createProductFormSchema(context)),
    defaultValues: { ...values, category: initialCategory ?? values.category },
  });

  return (
    <FormScreen
      title={product ? t('products.form.editTitle') : t('products.form.newTitle')}
      form={form}
      saveLabel={t('products.form.save')}
      onSave={(fields) => saveProduct(app, { ...fields, id, eventId: event.id })}
      onAddAnother={onAddAnother && (() => onAddAnother(form.getValues('category')))}
      deletion={
        product && {
          label: t('products.form.delete'),
          title: t('common.deleteNamed', { name: product.name }),
          message: t('products.form.deleteMessage'),
          onDelete: () => deleteProduct(app, product),
        }
      }
    >
      <ProductFields isNew={!product} />
    </FormScreen>
  );
}

/** "Save and add another" mounts a new form that keeps the category. */
export function NewProductScreen(): ReactNode {
  const [entry, setEntry] = useState({ index: 0, category: '' });
  return (
    <ProductForm
      key={entry.index}
      initialCategory={entry.category}
      onAddAnother={(category) => setEntry({ index: entry.index + 1, category })}
    />
  );
}

export function EditProductScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().products}>
      {(product) => <ProductForm product={product} />}
    </RecordRoute>
  );
}
