use itertools::Itertools;

use super::Mail;
use crate::language::Language;

pub fn create_code_mail(
    language: Language,
    email: &str,
    code: &str,
    lifetime_minutes: i64,
) -> Mail {
    let (subject, text) = match language {
        Language::En => (
            "Your Fieldstride sign-in code",
            format!(
                "Enter this code in Fieldstride to sign in:\n\n\
                 {code}\n\n\
                 It works once and expires in {lifetime_minutes} minutes. Don't share it with anyone.\n\n\
                 If you didn't ask for a code, you can ignore this email.\n"
            ),
        ),
        Language::Es => (
            "Tu código de acceso a Fieldstride",
            format!(
                "Escribe este código en Fieldstride para iniciar sesión:\n\n\
                 {code}\n\n\
                 Sirve una sola vez y caduca en {lifetime_minutes} minutos. No lo compartas con nadie.\n\n\
                 Si no pediste un código, puedes ignorar este correo.\n"
            ),
        ),
    };
    Mail {
        to: email.to_owned(),
        subject: subject.to_owned(),
        text,
    }
}

pub struct InvitationDetails {
    pub email: String,
    pub name: String,
    pub inviter_name: String,
    pub company_name: String,
}

pub fn create_invitation_mail(language: Language, details: InvitationDetails) -> Mail {
    let InvitationDetails {
        email,
        name,
        inviter_name,
        company_name,
    } = details;
    let (subject, text) = match language {
        Language::En => (
            format!("Join {company_name} on Fieldstride"),
            format!(
                "Hi {name},\n\n\
                 {inviter_name} invited you to join {company_name} on Fieldstride, the app for \
                 your work days, client visits and orders.\n\n\
                 1. Open Fieldstride on your phone. If you don't have it yet, ask {inviter_name}.\n\
                 2. Sign in with this email address.\n\
                 3. Enter the code that we email you. There is no password.\n\n\
                 Fieldstride records your location only during a work day that you start yourself.\n\n\
                 If you weren't expecting this invitation, you can ignore this email.\n"
            ),
        ),
        Language::Es => (
            format!("Únete a {company_name} en Fieldstride"),
            format!(
                "Hola, {name}:\n\n\
                 {inviter_name} te invitó a unirte a {company_name} en Fieldstride, la aplicación \
                 para tus jornadas, visitas a clientes y pedidos.\n\n\
                 1. Abre Fieldstride en tu teléfono. Si aún no la tienes, pídesela a {inviter_name}.\n\
                 2. Inicia sesión con esta dirección de correo.\n\
                 3. Escribe el código que te enviaremos por correo. No hay contraseña.\n\n\
                 Fieldstride solo registra tu ubicación durante una jornada que inicias tú.\n\n\
                 Si no esperabas esta invitación, puedes ignorar este correo.\n"
            ),
        ),
    };
    Mail {
        to: email,
        // company_name can contain line breaks, and a subject is one line.
        subject: subject.split_whitespace().join(" "),
        text,
    }
}
