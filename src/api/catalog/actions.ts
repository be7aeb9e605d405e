import { updateEventData } from '@/api/events/event-data';
import type { AppContext } from '@/api/store';
import { removeById, upsertById } from '@/lib/collections';
import type { Bundle, Product } from '@/types/catalog';

export function saveProduct(app: AppContext, product: Product): void {
  updateEventData(app, product.eventId, (data, importAttachment) => {
    const photoUri = product.photoUri && importAttachment(product.photoUri);
    return { ...data, products: upsertById(data.products, { ...product, photoUri }) };
  });
}

export function deleteProduct(app: AppContext, { eventId, id }: Product): void {
  updateEventData(app, eventId, (data) => ({ ...data, products: removeById(data.products, id) }));
}

export function saveBundle(app: AppContext, bundle: Bundle): void {
  updateEventData(app, bundle.eventId, (data) => ({
    ...data,
    bundles: upsertById(data.bundles, bundle),
  }));
}

export function deleteBundle(app: AppContext, { eventId, id }: Bundle): void {
  updateEventData(app, eventId, (data) => ({ ...data, bundles: removeById(data.bundles, id) }));
}
