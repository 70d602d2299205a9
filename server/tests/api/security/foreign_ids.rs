use super::company::SampleCompany;
use super::examples::create_example;
use super::matrix::{Row, list_request_rows};
use super::operation::{list_pointers, replace_value};
use crate::support::*;

/// Sends the row's example once for each id in it, with that id naming a record of `foreign`.
/// Returns the ids for which a write succeeds or a response has data of `foreign`.
async fn list_accepted_ids(
    company: &SampleCompany<'_>,
    foreign: &SampleCompany<'_>,
    row: &Row,
) -> Vec<String> {
    let (operation, caller) = (row.operation, row.get_permitted_caller());
    // Creates the records that the example's new ids name.
    let foreign_input = create_example(foreign, operation);
    foreign
        .send_input(caller, operation, &foreign_input)
        .await
        .assert_success();

    let mut accepted_ids = Vec::new();
    for (pointer, foreign_id) in list_ids(&foreign_input) {
        let input = replace_value(
            &create_example(company, operation),
            &pointer,
            json!(foreign_id),
        );
        let outcome = company.send_input(caller, operation, &input).await;
        let is_written = outcome.status.is_success() && !operation.is_read();
        if is_written || foreign.classify_body(&outcome.body) != "ok" {
            accepted_ids.push(format!("{} {pointer}", operation.0));
        }
    }
    let input = create_example(company, operation);
    company
        .send_input(caller, operation, &input)
        .await
        .assert_success();
    accepted_ids
}

fn list_ids(input: &Value) -> Vec<(String, Uuid)> {
    let parse_entry = |pointer: String| {
        let id = input.pointer(&pointer)?.as_str()?.parse().ok()?;
        Some((pointer, id))
    };
    list_pointers(input)
        .into_iter()
        .filter_map(parse_entry)
        .collect()
}

#[sqlx::test(migrations = false)]
async fn id_of_another_company_has_no_effect_in_any_field(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let company = SampleCompany::create(&app).await;
    let foreign = SampleCompany::create(&app).await;

    let mut accepted_ids = Vec::new();
    for row in list_request_rows() {
        accepted_ids.extend(list_accepted_ids(&company, &foreign, &row).await);
    }

    // The point is dropped as a repeat, and a dismissal is keyed by its `userId` too.
    assert_eq!(
        accepted_ids,
        [
            "locationPoint.create /id",
            "attentionItem.dismiss /id",
            "attentionItem.restore /id"
        ]
    );
}
