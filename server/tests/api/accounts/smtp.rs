use fieldstride_server::mail::{MailLanguage, Mailer, SmtpMailer, create_code_mail};
use tokio::net::TcpListener;

use super::helpers::EMAIL;

#[tokio::test]
async fn send_times_out_when_server_stays_silent() {
    let silent_server = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", silent_server.local_addr().unwrap());
    let mailer = SmtpMailer::new(&smtp_url, "fieldstride@example.com").unwrap();

    let result = mailer
        .send(create_code_mail(MailLanguage::En, EMAIL, "481516", 10))
        .await;

    assert_eq!(
        result.unwrap_err().to_string(),
        "SMTP server did not answer within 10s"
    );
}
