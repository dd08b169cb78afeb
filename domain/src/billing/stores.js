import { string } from 'yup';
import { createEnumSchema, createObjectSchema } from '../validation/fieldSchemas.js';

/** The monthly subscription's id in both stores. */
export const PREMIUM_PRODUCT_ID = 'kilomile.premium.monthly';

export const STORE_LABELS = { appStore: 'the App Store', playStore: 'Google Play' };

export const SUBSCRIPTION_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

/** `purchaseId` is an App Store transaction id or a Google Play purchase token. */
export const purchaseSchema = createObjectSchema({
  store: createEnumSchema(Object.keys(STORE_LABELS)),
  purchaseId: string()
    .matches(/^[\w-][\w.-]{0,1023}$/, '${path} must be a transaction id or a purchase token')
    .required(),
});
