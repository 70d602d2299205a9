import {LARGE_TEXT, OFFLINE, REQUEST_STATES} from '../conditions';
import {fillField, pressButton} from '../steps';

const REPEAT_ORDER = pressButton('Repeat last order');

export const salesScreens = {
  orders: {
    user: 'employee',
    link: 'orders',
    states: {
      filled: {},
      team: {user: 'manager'},
      filterSheet: {steps: [pressButton(/^Status/)]},
      empty: {user: 'newEmployee'},
      emptyTeam: {user: 'newManager'},
      offline: OFFLINE,
      largeText: {...LARGE_TEXT, user: 'manager'},
    },
  },
  orderForm: {
    user: 'employee',
    link: 'new-order?clientId={client}',
    states: {
      filled: {steps: [REPEAT_ORDER]},
      invalid: {link: 'new-order', isSubmitted: true},
      allocation: {user: 'manager', link: 'new-order?type=allocation'},
      editItemSheet: {steps: [REPEAT_ORDER, pressButton(/ · \$/)]},
      productSheet: {steps: [pressButton('Add item')]},
      itemSheet: {
        user: 'newEmployee',
        link: 'new-order',
        steps: [pressButton('Add item')],
      },
      largeText: {...LARGE_TEXT, steps: [REPEAT_ORDER]},
    },
  },
  orderEdit: {
    user: 'employee',
    states: {
      draft: {link: 'orders/{draftOrder}/edit'},
      allocation: {link: 'orders/{assignedOrder}/edit'},
    },
  },
  orderDetail: {
    user: 'manager',
    link: 'orders/{submittedOrder}',
    states: {
      submitted: {},
      assigned: {user: 'employee', link: 'orders/{assignedOrder}'},
      cancelSheet: {steps: [pressButton('Cancel order')]},
      discardSheet: {
        user: 'employee',
        link: 'orders/{draftOrder}',
        steps: [pressButton('Discard draft')],
      },
    },
  },
  orderReview: {
    user: 'manager',
    link: 'order-review',
    states: {filled: {}, empty: {user: 'newManager'}},
  },
  payments: {
    user: 'employee',
    link: 'payments',
    states: {
      filled: {},
      team: {user: 'manager'},
      empty: {user: 'newEmployee'},
      offline: {...OFFLINE, user: 'manager'},
    },
  },
  paymentForm: {
    user: 'employee',
    link: 'new-payment?clientId={client}',
    states: {
      empty: {},
      invalid: {link: 'new-payment', isSubmitted: true},
      confirmSheet: {
        steps: [fillField('Amount', '125'), pressButton('Record payment')],
      },
    },
  },
  paymentDetail: {
    user: 'manager',
    link: 'payments/{payment}',
    states: {filled: {}, voidSheet: {steps: [pressButton('Void payment')]}},
  },
  paymentCorrection: {
    user: 'manager',
    link: 'payments/{payment}/correct',
    states: {filled: {}},
  },
  products: {
    user: 'manager',
    link: 'products',
    states: {filled: {}, empty: {user: 'newAdmin'}},
  },
  productForm: {
    user: 'manager',
    link: 'product-form/{product}',
    states: {
      filled: {},
      archiveSheet: {steps: [pressButton('Archive product')]},
    },
  },
  balances: {
    user: 'manager',
    link: 'balances',
    states: {filled: {}, empty: {user: 'newManager'}, offline: OFFLINE},
  },
  statement: {
    user: 'manager',
    link: 'clients/{client}/statement',
    states: {filled: {}, ...REQUEST_STATES},
  },
};
