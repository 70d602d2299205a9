import {SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {BalancesScreen} from '../../screens/balances/BalancesScreen';
import {StatementScreen} from '../../screens/balances/StatementScreen';
import {EditOrderScreen} from '../../screens/orderForm/EditOrderScreen';
import {NewOrderScreen} from '../../screens/orderForm/NewOrderScreen';
import {OrderDetailScreen} from '../../screens/orders/OrderDetailScreen';
import {OrderReviewScreen} from '../../screens/orders/OrderReviewScreen';
import {
  OrdersScreen,
  useAssignedOrderCount,
} from '../../screens/orders/OrdersScreen';
import {usePaymentsCaption} from '../../screens/payments/CollectionsSection';
import {PaymentCorrectionScreen} from '../../screens/payments/PaymentCorrectionScreen';
import {PaymentDetailScreen} from '../../screens/payments/PaymentDetailScreen';
import {PaymentFormScreen} from '../../screens/payments/PaymentFormScreen';
import {PaymentsScreen} from '../../screens/payments/PaymentsScreen';
import {ProductFormScreen} from '../../screens/products/ProductFormScreen';
import {
  ProductsScreen,
  useProductsCaption,
} from '../../screens/products/ProductsScreen';

const orderRoutes = [
  {
    name: ROUTES.orders,
    component: OrdersScreen,
    path: 'orders',
    tab: {
      labelKey: 'orders:title',
      icon: 'cart-outline',
      activeIcon: 'cart',
      useBadgeCount: useAssignedOrderCount,
    },
  },
  {name: ROUTES.orderForm, component: NewOrderScreen, path: 'new-order'},
  {
    name: ROUTES.orderDetail,
    component: OrderDetailScreen,
    path: 'orders/:orderId',
  },
  {
    name: ROUTES.orderEdit,
    component: EditOrderScreen,
    path: 'orders/:orderId/edit',
  },
  {
    name: ROUTES.orderReview,
    component: OrderReviewScreen,
    path: 'order-review',
    roles: SUPERVISOR_ROLES,
  },
];

const paymentRoutes = [
  {
    name: ROUTES.payments,
    component: PaymentsScreen,
    path: 'payments',
    tile: {
      labelKey: 'payments:title',
      icon: 'cash',
      tone: 'success',
      useCaption: usePaymentsCaption,
    },
  },
  {name: ROUTES.paymentForm, component: PaymentFormScreen, path: 'new-payment'},
  {
    name: ROUTES.paymentDetail,
    component: PaymentDetailScreen,
    path: 'payments/:paymentId',
  },
  {
    name: ROUTES.paymentCorrection,
    component: PaymentCorrectionScreen,
    path: 'payments/:paymentId/correct',
    roles: SUPERVISOR_ROLES,
  },
];

const productRoutes = [
  {
    name: ROUTES.products,
    component: ProductsScreen,
    path: 'products',
    roles: SUPERVISOR_ROLES,
    tile: {
      labelKey: 'products:title',
      icon: 'package-variant-closed',
      tone: 'accent',
      useCaption: useProductsCaption,
    },
  },
  {
    name: ROUTES.productForm,
    component: ProductFormScreen,
    path: 'product-form/:productId?',
    roles: SUPERVISOR_ROLES,
  },
];

const balanceRoutes = [
  {
    name: ROUTES.balances,
    component: BalancesScreen,
    path: 'balances',
    roles: SUPERVISOR_ROLES,
    tile: {
      labelKey: 'balances:title',
      icon: 'scale-balance',
      tone: 'warning',
      captionKey: 'balances:caption',
    },
  },
  {
    name: ROUTES.statement,
    component: StatementScreen,
    path: 'clients/:clientId/statement',
    roles: SUPERVISOR_ROLES,
  },
];

export const salesRoutes = [
  ...orderRoutes,
  ...paymentRoutes,
  ...productRoutes,
  ...balanceRoutes,
];
