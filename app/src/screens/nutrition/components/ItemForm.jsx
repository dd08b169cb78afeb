import { hasServings, hasWeight } from '@kilomile/domain';
import { PortionForm } from './PortionForm.jsx';
import { QuickEntryForm } from './QuickEntryForm.jsx';
import { ServingForm } from './ServingForm.jsx';

/** Changes how much there is of `item`. Takes `submitLabel` and `onSubmit(changedItem)` too. */
export function ItemForm({ item, ...formProps }) {
  if (hasServings(item)) return <ServingForm key={item.id} item={item} {...formProps} />;
  if (hasWeight(item)) return <PortionForm key={item.id} item={item} {...formProps} />;
  return <QuickEntryForm key={item.id} item={item} {...formProps} />;
}
