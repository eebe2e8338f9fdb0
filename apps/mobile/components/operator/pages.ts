import { AreasScreen } from './areas/AreasScreen';
import { CashScreen } from './money/CashScreen';
import { CourierBalancesScreen } from './money/CourierBalancesScreen';
import { CourierLedgerScreen } from './money/CourierLedgerScreen';
import { OperatorHomeScreen } from './OperatorHomeScreen';
import { AllOrdersScreen } from './orders/AllOrdersScreen';
import { OrderCaseScreen } from './orders/OrderCaseScreen';
import { PeopleScreen } from './people/PeopleScreen';
import { SupplierScreen } from './suppliers/SupplierScreen';
import { SuppliersScreen } from './suppliers/SuppliersScreen';

/** One module, so that the whole console is one download that only operators make. */
export const PAGES = {
  overview: OperatorHomeScreen,
  orders: AllOrdersScreen,
  order: OrderCaseScreen,
  cash: CashScreen,
  couriers: CourierBalancesScreen,
  courier: CourierLedgerScreen,
  people: PeopleScreen,
  suppliers: SuppliersScreen,
  supplier: SupplierScreen,
  areas: AreasScreen,
};
