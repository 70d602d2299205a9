import {BasePage} from './BasePage';

/** The order lists, and the form and detail screen that they open. */
export class OrdersPage extends BasePage {
  get total() {
    return this.page.getByRole('status').filter({hasText: 'Total'});
  }

  async chooseType(label) {
    await this.page
      .getByRole('combobox', {name: 'Order type'})
      .selectOption({label});
  }

  /** Requires an empty catalogue, where "Add item" opens the free-text fields at once. */
  async addFreeTextItem({product, qty, unitPrice}) {
    await this.pressButton('Add item');
    await this.sheet.getByRole('textbox', {name: 'Product'}).fill(product);
    await this.sheet.getByRole('textbox', {name: 'Unit price'}).fill(unitPrice);
    await this.sheet.getByRole('textbox', {name: 'Quantity'}).fill(qty);
    await this.pressButton('Add to order');
  }
}
