import {
  LARGE_TEXT,
  LOADING,
  OFFLINE,
  REQUEST_STATES,
  SERVER_ERROR,
} from '../conditions';
import {fillField, goOffline, openTab, pressButton} from '../steps';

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
      noResults: {link: 'orders?clientId={archivedClient}'},
      loading: {...LOADING, user: 'manager'},
      error: {...SERVER_ERROR, user: 'manager'},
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
      productSheetNoResults: {
        steps: [
          pressButton('Add item'),
          fillField('Search by name or code', 'Ice cubes'),
        ],
      },
      productSheetLargeText: {...LARGE_TEXT, steps: [pressButton('Add item')]},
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
      draft: {user: 'employee', link: 'orders/{draftOrder}'},
      cancelled: {
        isIsolated: true,
        steps: [
          goOffline(),
          pressButton('Cancel order'),
          fillField('Reason', 'The client called to cancel'),
        ],
        isSubmitted: true,
      },
      end: {isScrolledToEnd: true},
      loading: LOADING,
      largeText: LARGE_TEXT,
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
    states: {
      filled: {},
      selected: {steps: [pressButton('Select all')]},
      empty: {user: 'newManager'},
      offline: OFFLINE,
      largeText: LARGE_TEXT,
    },
  },
  payments: {
    user: 'employee',
    link: 'payments',
    states: {
      filled: {},
      team: {user: 'manager'},
      empty: {user: 'newEmployee'},
      loading: {...LOADING, user: 'manager'},
      offline: {...OFFLINE, user: 'manager'},
      largeText: LARGE_TEXT,
    },
  },
  paymentForm: {
    user: 'employee',
    link: 'new-payment?clientId={client}',
    states: {
      empty: {},
      invalid: {link: 'new-payment', isSubmitted: true},
      receipt: {
        steps: [
          pressButton('Photograph receipt'),
          pressButton('Take photo'),
          pressButton('Use photo'),
        ],
        isScrolledToEnd: true,
      },
      largeText: LARGE_TEXT,
      confirmSheet: {
        steps: [fillField('Amount', '125'), pressButton('Record payment')],
      },
    },
  },
  paymentDetail: {
    user: 'manager',
    link: 'payments/{payment}',
    states: {
      filled: {},
      voidSheet: {steps: [pressButton('Void payment')]},
      voided: {
        isIsolated: true,
        steps: [
          goOffline(),
          pressButton('Void payment'),
          fillField('Reason', 'The cheque bounced'),
        ],
        isSubmitted: true,
      },
      largeText: LARGE_TEXT,
    },
  },
  paymentCorrection: {
    user: 'manager',
    link: 'payments/{payment}/correct',
    states: {filled: {}},
  },
  products: {
    user: 'manager',
    link: 'products',
    states: {
      filled: {},
      noResults: {steps: [fillField('Search by name or code', 'zzz')]},
      empty: {user: 'newAdmin'},
      emptyArchive: {steps: [openTab('Archived')]},
      largeText: LARGE_TEXT,
    },
  },
  productForm: {
    user: 'manager',
    link: 'product-form/{product}',
    states: {
      filled: {},
      invalid: {link: 'product-form', isSubmitted: true},
      archiveSheet: {steps: [pressButton('Archive product')]},
      archived: {
        ...OFFLINE,
        isIsolated: true,
        steps: [pressButton('Archive product'), pressButton('Archive')],
      },
    },
  },
  balances: {
    user: 'manager',
    link: 'balances',
    states: {
      filled: {},
      noResults: {steps: [fillField('Search clients', 'zzz')]},
      empty: {user: 'newManager'},
      offline: OFFLINE,
      largeText: LARGE_TEXT,
    },
  },
  statement: {
    user: 'manager',
    link: 'clients/{client}/statement',
    states: {
      filled: {},
      empty: {link: 'clients/{unpinnedClient}/statement'},
      largeText: LARGE_TEXT,
      ...REQUEST_STATES,
    },
  },
};
