//! The server side of one SMTP session.

use tokio::io::{AsyncBufReadExt, AsyncRead, AsyncWrite, AsyncWriteExt, BufReader};

pub const GREETING: &[u8] = b"220 localhost\r\n";

/// Answers commands until the client sends STARTTLS, completes a mail or disconnects. Returns what
/// the client sent. `extension` is the one that EHLO offers.
pub async fn answer_commands(
    stream: impl AsyncRead + AsyncWrite + Unpin,
    extension: &str,
) -> String {
    let mut lines = BufReader::new(stream).lines();
    let mut transcript = String::new();
    while let Ok(Some(line)) = lines.next_line().await {
        transcript += &format!("{line}\n");
        let reply = match line.split(' ').next().unwrap() {
            "." => "250 Queued",
            "DATA" => "354 Continue",
            _ if transcript.contains("\nDATA\n") => continue,
            "EHLO" => &format!("250-localhost\r\n250 {extension}"),
            "STARTTLS" => "220 Ready",
            "AUTH" => "235 Accepted",
            _ => "250 OK",
        };
        let reply_line = format!("{reply}\r\n");
        lines
            .get_mut()
            .write_all(reply_line.as_bytes())
            .await
            .unwrap();
        if matches!(line.as_str(), "." | "STARTTLS" | "QUIT") {
            break;
        }
    }
    transcript
}
