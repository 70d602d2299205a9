use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi as Document, Ref, ResponseBuilder};

use crate::error::ErrorBody;
use crate::live::{ClientMessage, ServerMessage, SocketCredentials};
use crate::router::collect_routes;

#[derive(OpenApi)]
#[openapi(
    info(title = "Fieldstride API", description = "See docs/api/ for the protocol."),
    security(("bearer" = [])),
    components(schemas(ErrorBody, SocketCredentials, ClientMessage, ServerMessage))
)]
struct BaseDocument;

/// Returns the contents of `openapi.json`.
pub fn generate_json() -> serde_json::Result<String> {
    let mut document = BaseDocument::openapi().merge_from(collect_routes().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut document);
    Ok(document.to_pretty_json()? + "\n")
}

/// Every operation fails with an `ErrorBody`, so handlers document only their success.
fn add_error_responses(document: &mut Document) {
    let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let response = ResponseBuilder::new()
        .description("The request failed.")
        .content("application/json", content)
        .build();

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), response.clone().into());
        }
    }
}
