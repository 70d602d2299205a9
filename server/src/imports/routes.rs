use axum::extract::{DefaultBodyLimit, State};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::entities::{ClientImporter, ProductImporter, UserImporter};
use super::form::{ImportForm, MAX_FILE_MB};
use super::pipeline::run_import;
use super::report::ImportReport;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::multipart::get_body_limit;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ImportEntity {
    Clients,
    Products,
    Users,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(import_file))
        .layer(DefaultBodyLimit::max(get_body_limit(MAX_FILE_MB)))
}

/// Imports the valid rows of a spreadsheet in one transaction, and reports the others.
///
/// Managers and admins import clients and products; only admins import users.
#[utoipa::path(
    post,
    path = "/imports/{entity}",
    tag = "imports",
    params(("entity" = inline(ImportEntity), Path)),
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportReport)),
)]
async fn import_file(
    State(state): State<AppState>,
    actor: Actor,
    Path(entity): Path<ImportEntity>,
    form: ImportForm,
) -> ApiResult<Json<ImportReport>> {
    let report = match entity {
        ImportEntity::Clients => {
            let importer = ClientImporter {
                opening_balance_date: form.opening_balance_date,
            };
            run_import(&state, &actor, importer, form).await?
        }
        ImportEntity::Products => run_import(&state, &actor, ProductImporter, form).await?,
        ImportEntity::Users => {
            let importer = UserImporter {
                actor_id: actor.user_id,
                language: form.language,
            };
            run_import(&state, &actor, importer, form).await?
        }
    };
    Ok(Json(report))
}
