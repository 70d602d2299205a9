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
    getComponent: () => OrdersScreen,
    path: 'orders',
    tab: {
      labelKey: 'orders:title',
      icon: 'cart-outline',
      activeIcon: 'cart',
      useBadgeCount: useAssignedOrderCount,
    },
  },
  {
    name: ROUTES.orderForm,
    getComponent: () => NewOrderScreen,
    path: 'new-order',
  },
  {
    name: ROUTES.orderDetail,
    getComponent: () => OrderDetailScreen,
    path: 'orders/:orderId',
  },
  {
    name: ROUTES.orderEdit,
    getComponent: () => EditOrderScreen,
    path: 'orders/:orderId/edit',
  },
  {
    name: ROUTES.orderReview,
    getComponent: () => OrderReviewScreen,
    path: 'order-review',
    roles: SUPERVISOR_ROLES,
  },
];

const paymentRoutes = [
  {
    name: ROUTES.payments,
    getComponent: () => PaymentsScreen,
    path: 'payments',
    tile: {
      labelKey: 'payments:title',
      icon: 'cash',
      tone: 'success',
      useCaption: usePaymentsCaption,
    },
  },
  {
    name: ROUTES.paymentForm,
    getComponent: () => PaymentFormScreen,
    path: 'new-payment',
  },
  {
    name: ROUTES.paymentDetail,
    getComponent: () => PaymentDetailScreen,
    path: 'payments/:paymentId',
  },
  {
    name: ROUTES.paymentCorrection,
    getComponent: () => PaymentCorrectionScreen,
    path: 'payments/:paymentId/correct',
    roles: SUPERVISOR_ROLES,
  },
];

const productRoutes = [
  {
    name: ROUTES.products,
    getComponent: () => ProductsScreen,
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
    getComponent: () => ProductFormScreen,
    path: 'product-form/:productId?',
    roles: SUPERVISOR_ROLES,
  },
];

const balanceRoutes = [
  {
    name: ROUTES.balances,
    getComponent: () => BalancesScreen,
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
    getComponent: () => StatementScreen,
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
