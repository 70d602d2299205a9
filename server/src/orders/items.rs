use chrono::{DateTime, Utc};
use itertools::Itertools;
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::money::validate_unit_price;
use crate::products::get_prices_at;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NAME_LENGTH, validate_count, validate_text};

const MAX_ITEM_COUNT: usize = 500;
const MAX_QTY: i32 = 1_000_000;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderItemInput {
    /// Omitted for a product typed as free text.
    product_id: Option<Uuid>,
    product: String,
    // Decoded as any number, so that a fraction is rejected with its field's name.
    #[schema(value_type = i32)]
    qty: Decimal,
    unit_price: Decimal,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderItem {
    pub product_id: Option<Uuid>,
    pub product: String,
    pub qty: i32,
    pub unit_price: Decimal,
    /// The product's price at the order's time; null without `productId`.
    pub catalogue_price: Option<Decimal>,
}

impl OrderItem {
    pub fn is_below_catalogue_price(&self) -> bool {
        self.catalogue_price
            .is_some_and(|price| self.unit_price < price)
    }

    fn is_reduction_of(&self, assigned: &Self) -> bool {
        self.product == assigned.product
            && self
                .product_id
                .is_none_or(|id| Some(id) == assigned.product_id)
            && self.unit_price == assigned.unit_price
            && self.qty <= assigned.qty
    }
}

/// Validates `inputs` and adds the catalogue prices in effect at `priced_at`.
pub async fn resolve_items(
    transaction: &mut CompanyTransaction,
    inputs: &[OrderItemInput],
    priced_at: DateTime<Utc>,
) -> ApiResult<Vec<OrderItem>> {
    let mut items = validate_items(inputs)?;
    let product_ids = items
        .iter()
        .filter_map(|item| item.product_id)
        .collect_vec();
    let prices = get_prices_at(transaction, &product_ids, priced_at).await?;
    for item in &mut items {
        if let Some(id) = item.product_id {
            item.catalogue_price = Some(*prices.get(&id).ok_or(ApiError::NotFound("productId"))?);
        }
    }
    Ok(items)
}

/// Returns the `assigned_items` that `inputs` keeps, with the quantities of `inputs`. The inputs
/// must be in the assigned order, since a product can be on several lines.
pub fn reduce_items(
    assigned_items: &[OrderItem],
    inputs: &[OrderItemInput],
) -> ApiResult<Vec<OrderItem>> {
    let mut remaining_items = assigned_items.iter();
    let mut reduced_items = Vec::new();
    for (index, item) in validate_items(inputs)?.iter().enumerate() {
        let Some(assigned) = remaining_items.find(|assigned| item.is_reduction_of(assigned)) else {
            let field = format!("items[{index}]");
            let message = format!(
                "{field} must have an assigned line's product and unitPrice, and at most its qty"
            );
            return Err(ApiError::rejected("allocationExceeded", message).with_field(field));
        };
        reduced_items.push(OrderItem {
            qty: item.qty,
            ..assigned.clone()
        });
    }
    Ok(reduced_items)
}

fn validate_items(inputs: &[OrderItemInput]) -> ApiResult<Vec<OrderItem>> {
    validate_count("items", inputs.len(), MAX_ITEM_COUNT)?;
    inputs
        .iter()
        .enumerate()
        .map(|(index, input)| validate_item(index, input))
        .collect()
}

fn validate_item(index: usize, input: &OrderItemInput) -> ApiResult<OrderItem> {
    let get_path = |field| format!("items[{index}].{field}");
    Ok(OrderItem {
        product_id: input.product_id,
        product: validate_text(&get_path("product"), &input.product, MAX_NAME_LENGTH)?,
        qty: validate_qty(&get_path("qty"), input.qty)?,
        unit_price: validate_unit_price(&get_path("unitPrice"), input.unit_price)?,
        catalogue_price: None,
    })
}

fn validate_qty(field: &str, qty: Decimal) -> ApiResult<i32> {
    if qty > Decimal::from(MAX_QTY) {
        return Err(ApiError::limit_exceeded(
            field,
            format!("{field} must be <= {MAX_QTY}, got {qty}"),
        ));
    }
    match qty.to_i32() {
        Some(integer) if integer >= 1 && qty.is_integer() => Ok(integer),
        _ => Err(ApiError::invalid(
            field,
            format!("{field} must be an integer >= 1, got {qty}"),
        )),
    }
}

pub async fn insert_lines(
    transaction: &mut CompanyTransaction,
    order_id: Uuid,
    items: &[OrderItem],
) -> sqlx::Result<()> {
    let product_ids = items.iter().map(|item| item.product_id).collect_vec();
    let catalogue_prices = items.iter().map(|item| item.catalogue_price).collect_vec();
    sqlx::query!(
        "INSERT INTO order_lines (order_id, company_id, product_id, product, qty, unit_price,
                                  catalogue_price, line_number)
         SELECT $1, $2, *
         FROM unnest($3::uuid[], $4::text[], $5::integer[], $6::numeric[], $7::numeric[]) WITH ORDINALITY",
        order_id,
        transaction.company_id(),
        &product_ids as &[Option<Uuid>],
        &items.iter().map(|item| item.product.clone()).collect_vec(),
        &items.iter().map(|item| item.qty).collect_vec(),
        &items.iter().map(|item| item.unit_price).collect_vec(),
        &catalogue_prices as &[Option<Decimal>],
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn replace_lines(
    transaction: &mut CompanyTransaction,
    order_id: Uuid,
    items: &[OrderItem],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM order_lines WHERE order_id = $1", order_id)
        .execute(transaction.connection())
        .await?;
    insert_lines(transaction, order_id, items).await
}
