use axum_test::TestRequest;
use axum_test::multipart::{MultipartForm, Part};
use serde_json::Map;
use url::form_urlencoded::byte_serialize;

use crate::support::*;

/// A route (`GET /tasks/{id}`), a command (`task.start`) or a socket message (`GET /ws ready`).
/// A suffix such as `?userId` distinguishes a second example of one route.
#[derive(Clone, Copy)]
pub struct Operation(pub &'static str);

/// For a command, `status` is the one that its rejection would have as a response.
#[derive(Debug)]
pub struct Outcome {
    pub operation_name: &'static str,
    pub status: StatusCode,
    pub body: String,
}

impl Outcome {
    #[track_caller]
    pub fn assert_success(&self) {
        assert!(self.status.is_success(), "{self:?}");
    }
}

impl Operation {
    pub fn is_command(self) -> bool {
        !self.0.contains(' ')
    }

    pub fn is_read(self) -> bool {
        self.0.starts_with("GET ")
    }

    pub fn get_message_type(self) -> Option<&'static str> {
        self.0.strip_prefix("GET /ws ")
    }

    pub fn get_base_name(self) -> &'static str {
        self.0.split('?').next().unwrap()
    }

    /// `input` holds a command's fields, or a route's path, query and body parameters.
    pub async fn send_input(self, app: &TestApp, token: Option<&str>, input: &Value) -> Outcome {
        let mut request = self.create_request(app, input);
        if let Some(token) = token {
            request = request.authorization_bearer(token);
        }
        let response = request.await;
        let status = match response.status_code() {
            StatusCode::OK if self.is_command() => get_item_status(&response.json()),
            status => status,
        };
        Outcome {
            operation_name: self.0,
            status,
            body: response.text(),
        }
    }

    fn create_request(self, app: &TestApp, input: &Value) -> TestRequest {
        let Some((method, template)) = self.get_base_name().split_once(' ') else {
            let (entity, action) = self.0.split_once('.').unwrap();
            let item = create_item(entity, merge_json(input.clone(), json!({"action": action})));
            let body = json!({"sentAt": app.state.clock.now(), "items": [item]});
            return app.server.post("/sync").json(&body);
        };

        let mut fields = input.as_object().unwrap().clone();
        let path = fill_path(template, &mut fields);
        let request = app.server.method(method.parse().unwrap(), &path);
        if self.is_read() {
            request.add_query_params(list_text_fields(&fields))
        } else if path == "/photos" {
            request.multipart(create_form(&fields).add_part("file", Part::bytes(create_jpeg(8, 8))))
        } else if path.starts_with("/imports/") {
            request.multipart(create_form(&fields))
        } else {
            request.json(&fields)
        }
    }
}

/// Returns the JSON pointer of every field and array element in `input`, at any depth.
pub fn list_pointers(input: &Value) -> Vec<String> {
    let keys: Vec<String> = match input {
        Value::Object(fields) => fields.keys().cloned().collect(),
        Value::Array(elements) => (0..elements.len()).map(|index| index.to_string()).collect(),
        _ => Vec::new(),
    };
    let mut pointers = Vec::new();
    for key in keys {
        let pointer = format!("/{key}");
        let suffixes = list_pointers(input.pointer(&pointer).unwrap());
        pointers.extend(suffixes.iter().map(|suffix| format!("{pointer}{suffix}")));
        pointers.push(pointer);
    }
    pointers
}

pub fn replace_value(input: &Value, pointer: &str, value: impl Into<Value>) -> Value {
    let mut output = input.clone();
    *output.pointer_mut(pointer).unwrap() = value.into();
    output
}

/// Removes the path's parameter from `fields`.
fn fill_path(template: &str, fields: &mut Map<String, Value>) -> String {
    if !template.contains("{id}") {
        return template.to_owned();
    }
    let id = format_text(&fields.remove("id").unwrap());
    template.replace("{id}", &String::from_iter(byte_serialize(id.as_bytes())))
}

fn list_text_fields(fields: &Map<String, Value>) -> Vec<(&String, String)> {
    fields
        .iter()
        .map(|(name, value)| (name, format_text(value)))
        .collect()
}

fn create_form(fields: &Map<String, Value>) -> MultipartForm {
    let parts = list_text_fields(fields).into_iter();
    parts.fold(MultipartForm::new(), |form, (name, text)| {
        form.add_text(name, text)
    })
}

fn get_item_status(sync_response: &Value) -> StatusCode {
    let result = &sync_response["results"][0];
    if result["status"] == "applied" {
        return StatusCode::OK;
    }
    match result["error"]["code"].as_str().unwrap() {
        "forbidden" => StatusCode::FORBIDDEN,
        "notFound" => StatusCode::NOT_FOUND,
        _ => StatusCode::UNPROCESSABLE_ENTITY,
    }
}
