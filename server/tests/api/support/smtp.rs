use std::io::{BufRead, BufReader, Write};
use std::net::{TcpListener, TcpStream};
use std::sync::mpsc::{self, Receiver, Sender};
use std::thread;

/// An SMTP server on loopback that accepts every message.
pub struct MockSmtpServer {
    pub url: String,
    messages: Receiver<String>,
}

impl MockSmtpServer {
    pub fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, messages) = mpsc::channel();
        thread::spawn(move || {
            for stream in listener.incoming() {
                serve_connection(&stream.unwrap(), &sender);
            }
        });
        Self { url, messages }
    }

    /// Returns the messages received since the previous call.
    pub fn take_messages(&self) -> Vec<String> {
        self.messages.try_iter().collect()
    }
}

fn serve_connection(mut stream: &TcpStream, messages: &Sender<String>) {
    let mut lines = BufReader::new(stream).lines().map_while(Result::ok);
    stream.write_all(b"220 localhost\r\n").unwrap();
    while let Some(command) = lines.next() {
        if command == "DATA" {
            stream.write_all(b"354 Continue\r\n").unwrap();
            let message: Vec<_> = lines.by_ref().take_while(|line| line != ".").collect();
            // Quoted-printable encoding ends a wrapped line with "=".
            messages
                .send(message.join("\n").replace("=\n", ""))
                .unwrap();
        }
        stream.write_all(b"250 OK\r\n").unwrap();
    }
}
