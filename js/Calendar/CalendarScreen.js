import {AllLensesCalendar} from './AllLensesCalendar';
import {ProductCalendar} from './ProductCalendar';

export function CalendarScreen({navigation, route}) {
  const productId = route.params?.productId;
  return productId ? (
    <ProductCalendar productId={productId} onBack={navigation.goBack} />
  ) : (
    <AllLensesCalendar onBack={navigation.goBack} />
  );
}
