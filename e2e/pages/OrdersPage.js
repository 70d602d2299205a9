import {BasePage} from './BasePage';

/** The order lists, and the form and detail screen that they open. */
export class OrdersPage extends BasePage {
  get total() {
    return this.page.getByRole('status').filter({hasText: 'Total'});
  }

  getRow(text) {
    return this.page.getByRole('button').filter({hasText: text});
  }

  async chooseOption(fieldLabel, name) {
    await this.pressButton(fieldLabel);
    await this.page.getByRole('radio', {name}).click();
  }

  async chooseType(label) {
    await this.page
      .getByRole('combobox', {name: 'Order type'})
      .selectOption({label});
  }

  /** Requires an empty catalogue, where "Add item" opens the free-text fields at once. */
  async addFreeTextItem({product, qty, unitPrice}) {
    const sheet = this.page.getByRole('dialog');
    await this.pressButton('Add item');
    await sheet.getByRole('textbox', {name: 'Product'}).fill(product);
    await sheet.getByRole('textbox', {name: 'Unit price'}).fill(unitPrice);
    await sheet.getByRole('textbox', {name: 'Quantity'}).fill(qty);
    await this.pressButton('Add to order');
  }
}
