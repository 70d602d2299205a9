#![expect(
    deprecated,
    reason = "rustls deprecates ring, the provider that builds without CMake"
)]

use std::path::Path;
use std::sync::Arc;

use rcgen::{CertifiedKey, KeyPair};
use tokio_rustls::rustls::pki_types::PrivateKeyDer;
use tokio_rustls::rustls::{ClientConfig, RootCertStore, ServerConfig};
use tokio_rustls::{TlsAcceptor, TlsConnector};

/// A self-signed certificate for `localhost`.
pub struct TestCertificate(CertifiedKey<KeyPair>);

impl TestCertificate {
    pub fn generate() -> Self {
        Self(rcgen::generate_simple_self_signed(["localhost".to_owned()]).unwrap())
    }

    /// Writes `cert.pem` and `key.pem`.
    pub fn write_files(&self, directory: &Path) {
        let write_file = |name, pem| std::fs::write(directory.join(name), pem).unwrap();
        write_file("cert.pem", self.0.cert.pem());
        write_file("key.pem", self.0.signing_key.serialize_pem());
    }

    /// Returns a client that trusts only this certificate.
    pub fn create_connector(&self) -> TlsConnector {
        let mut roots = RootCertStore::empty();
        roots.add(self.0.cert.der().clone()).unwrap();
        let config = ClientConfig::builder()
            .with_root_certificates(roots)
            .with_no_client_auth();
        Arc::new(config).into()
    }

    pub fn create_acceptor(&self) -> TlsAcceptor {
        let key = PrivateKeyDer::Pkcs8(self.0.signing_key.serialize_der().into());
        let config = ServerConfig::builder()
            .with_no_client_auth()
            .with_single_cert(vec![self.0.cert.der().clone()], key);
        Arc::new(config.unwrap()).into()
    }
}
