import { AreasScreen } from './areas/AreasScreen';
import { CashScreen } from './money/CashScreen';
import { CourierBalancesScreen } from './money/CourierBalancesScreen';
import { CourierLedgerScreen } from './money/CourierLedgerScreen';
import { TransfersScreen } from './money/TransfersScreen';
import { WithdrawalsScreen } from './money/WithdrawalsScreen';
import { OperatorHomeScreen } from './OperatorHomeScreen';
import { AllOrdersScreen } from './orders/AllOrdersScreen';
import { OrderCaseScreen } from './orders/OrderCaseScreen';
import { PeopleScreen } from './people/PeopleScreen';
import { PersonScreen } from './people/PersonScreen';
import { SettingsScreen } from './SettingsScreen';
import { SupplierAccountScreen } from './suppliers/SupplierAccountScreen';
import { SupplierScreen } from './suppliers/SupplierScreen';
import { SuppliersScreen } from './suppliers/SuppliersScreen';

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
  supplierAccount: SupplierAccountScreen,
  person: PersonScreen,
  transfers: TransfersScreen,
  withdrawals: WithdrawalsScreen,
  areas: AreasScreen,
  settings: SettingsScreen,
};
