import { zodResolver } from '@hookform/resolvers/zod';
import TagsIcon from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { deleteBundle, saveBundle } from '@/api/catalog/actions';
import { useEventData } from '@/api/events/current-event';
import { useEventMoneyFormat } from '@/api/use-formats';
import { useRecordId } from '@/api/use-record-id';
import { RecordRoute } from '@/components/shared/routing';
import {
  Button,
  ControlledChips,
  EmptyState,
  Field,
  FieldRow,
  FormScreen,
  MoneyField,
  navigateBack,
  Screen,
  ScreenHeader,
  Text,
  TextField,
} from '@/components/ui';
import { createBundleFormSchema, toBundleFormValues } from '@/lib/catalog/bundle-form';
import { listCategories } from '@/lib/catalog/products';
import { t } from '@/lib/i18n';
import { describeBundle } from '@/lib/pricing/descriptions';
import type { Bundle } from '@/types/catalog';

function BundleForm({ bundle }: { bundle?: Bundle }): ReactNode {
  const app = useApp();
  const id = useRecordId(bundle);
  const { event, products, bundles } = useEventData();
  const money = useEventMoneyFormat();
  const categories = listCategories([...products, ...bundles]);
  const form = useForm({
    resolver: zodResolver(createBundleFormSchema(money)),
    defaultValues: toBundleFormValues(bundle ?? { category: categories[0] }, money),
  });

  return (
    <FormScreen
      title={bundle ? t('bundles.form.editTitle') : t('bundles.form.newTitle')}
      form={form}
      saveLabel={t('bundles.form.save')}
      onSave={(fields) => saveBundle(app, { ...fields, id, eventId: event.id })}
      deletion={
        bundle && {
          label: t('bundles.form.delete'),
          title: t('common.deleteNamed', { name: describeBundle(bundle, money) }),
          message: t('bundles.form.deleteMessage'),
          onDelete: () => deleteBundle(app, bundle),
        }
      }
    >
      <Field label={t('bundles.form.category')}>
        <ControlledChips
          control={form.control}
          name="category"
          options={categories.map((category) => ({ value: category, label: category }))}
        />
      </Field>
      <FieldRow>
        <TextField
          control={form.control}
          name="qty"
          label={t('bundles.form.quantity')}
          keyboardType="number-pad"
        />
        <MoneyField
          control={form.control}
          name="priceMinor"
          label={t('bundles.form.price')}
          money={money}
          returnKeyType="done"
        />
      </FieldRow>
      <Text variant="caption">{t('bundles.hint')}</Text>
    </FormScreen>
  );
}

export function NewBundleScreen(): ReactNode {
  const { products } = useEventData();
  if (listCategories(products).length > 0) return <BundleForm />;
  return (
    <Screen>
      <ScreenHeader title={t('bundles.form.newTitle')} navigation="close" />
      <EmptyState
        icon={TagsIcon}
        title={t('bundles.noCategories.title')}
        message={t('bundles.noCategories.message')}
      >
        <Button label={t('common.goBack')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}

export function EditBundleScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().bundles}>
      {(bundle) => <BundleForm bundle={bundle} />}
    </RecordRoute>
  );
}
