import openApi from '../../../server/openapi.json';
import syncTexts from '../../i18n/locales/en/sync.json';
import {ITEM_DESCRIPTIONS, listTypedContent} from './itemDescriptions';

const {schemas} = openApi.components;

const getAction = variant =>
  (variant.allOf?.at(-1) ?? variant).properties.action.enum[0];

const API_COMMANDS = schemas.Command.oneOf.map(({properties}) => ({
  entity: properties.entity.enum[0],
  actions:
    schemas[properties.payload.$ref.split('/').at(-1)].oneOf.map(getAction),
}));

it.each(API_COMMANDS)(
  'describes every $entity command of the API',
  ({entity, actions}) => {
    expect(ITEM_DESCRIPTIONS).toHaveProperty(entity);
    expect(Object.keys(syncTexts.commands[entity])).toEqual(
      expect.arrayContaining(actions),
    );
  },
);

it('lists the lines and the note of an order as its typed content', () => {
  const payload = {
    clientId: 'client',
    items: [{product: 'Iced tea', qty: 3, unitPrice: 2.5}],
    note: 'Deliver before Friday',
  };

  expect(listTypedContent(payload)).toEqual([
    '3 × Iced tea',
    'Deliver before Friday',
  ]);
});
