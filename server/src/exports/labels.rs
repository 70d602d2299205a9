use crate::language::Language;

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
    pub fn translate(self, language: Language) -> &'static str {
        match language {
            Language::En => self.0,
            Language::Es => self.1,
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
