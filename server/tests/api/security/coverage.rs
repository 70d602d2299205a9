use std::collections::BTreeSet;

use super::matrix::list_rows;
use crate::support::*;

struct ApiDocument(Value);

impl ApiDocument {
    fn list_operation_names(&self) -> BTreeSet<String> {
        let mut names = BTreeSet::from_iter(self.list_command_names());
        for (path, methods) in self.0["paths"].as_object().unwrap() {
            for (method, route) in methods.as_object().unwrap() {
                names.extend(self.expand_route(format!("{} {path}", method.to_uppercase()), route));
            }
        }
        names
    }

    /// The socket has a name for each message, and an enumerated path parameter for each value.
    fn expand_route(&self, name: String, route: &Value) -> Vec<String> {
        if name == "GET /ws" {
            let variants = self.list_variants(&self.0["components"]["schemas"]["ServerMessage"]);
            return variants
                .iter()
                .map(|variant| format!("{name} {}", get_tag(variant, "type")))
                .collect();
        }
        let parameter = &route["parameters"][0];
        let Some(values) = parameter["schema"]
            .get("enum")
            .filter(|_| parameter["in"] == "path")
        else {
            return vec![name];
        };
        let placeholder = format!("{{{}}}", parameter["name"].as_str().unwrap());
        let values: Vec<String> = parse_json(values);
        values
            .iter()
            .map(|value| name.replace(&placeholder, value))
            .collect()
    }

    fn list_command_names(&self) -> Vec<String> {
        let mut names = Vec::new();
        for command in self.list_variants(&self.0["components"]["schemas"]["SyncOperation"]) {
            let entity = get_tag(command, "entity");
            for payload in self.list_variants(&command["properties"]["payload"]) {
                names.push(format!("{entity}.{}", get_tag(payload, "action")));
            }
        }
        names
    }

    fn list_variants<'a>(&'a self, schema: &'a Value) -> Vec<&'a Value> {
        if let Some(reference) = schema["$ref"].as_str() {
            return self.list_variants(self.0.pointer(reference.trim_start_matches('#')).unwrap());
        }
        match schema["oneOf"].as_array() {
            Some(variants) => variants
                .iter()
                .flat_map(|variant| self.list_variants(variant))
                .collect(),
            None => vec![schema],
        }
    }
}

/// utoipa puts the tag of a variant that wraps a struct in the second part of an `allOf`.
fn get_tag<'a>(variant: &'a Value, tag_name: &str) -> &'a str {
    let schema = variant.pointer("/allOf/1").unwrap_or(variant);
    schema["properties"][tag_name]["enum"][0].as_str().unwrap()
}

#[test]
fn every_documented_operation_has_a_matrix_row() {
    let document = ApiDocument(include_str!("../../../openapi.json").parse().unwrap());
    let documented_names = document.list_operation_names();

    let rows = list_rows();
    let row_names = rows
        .iter()
        .map(|row| row.operation.get_base_name().to_owned())
        .collect();

    assert_eq!(&documented_names ^ &row_names, BTreeSet::new());
}
