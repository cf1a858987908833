use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;

use crate::config::MailConfig;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

/// Sends operational notices to the operator.
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    recipient: Mailbox,
}

impl Mailer {
    pub fn new(config: MailConfig) -> anyhow::Result<Self> {
        let transport =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .context("SMTP_URL is invalid")?
                .build();
        Ok(Self {
            transport,
            sender: config.sender,
            recipient: config.recipient,
        })
    }

    pub async fn send_notice(&self, subject: &str, body: String) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(self.recipient.clone())
            .subject(format!("Dotworth: {subject}"))
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}
