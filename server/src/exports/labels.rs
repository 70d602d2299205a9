use serde::Deserialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ExportLanguage {
    #[default]
    En,
    Es,
}

/// A header or a status, in English and in Spanish.
#[derive(Clone, Copy)]
pub struct Label(pub &'static str, pub &'static str);

pub const CLIENT: Label = Label("Client", "Cliente");
pub const CLIENT_CODE: Label = Label("Client code", "Código de cliente");
pub const DATE: Label = Label("Date", "Fecha");
pub const EMAIL: Label = Label("Email", "Correo");
pub const EMPLOYEE: Label = Label("Employee", "Empleado");
pub const NOTE: Label = Label("Note", "Nota");
pub const STATUS: Label = Label("Status", "Estado");

impl Label {
    pub fn translate(self, language: ExportLanguage) -> &'static str {
        match language {
            ExportLanguage::En => self.0,
            ExportLanguage::Es => self.1,
        }
    }
}

impl From<bool> for Label {
    fn from(value: bool) -> Self {
        if value {
            Self("Yes", "Sí")
        } else {
            Self("No", "No")
        }
    }
}
