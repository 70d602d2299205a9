use axum_test::TestRequest;
use axum_test::multipart::{MultipartForm, Part};
use image::codecs::jpeg::JpegEncoder;
use image::{ImageEncoder, Rgb, RgbImage};
use itertools::Itertools;
use uuid::Uuid;

use super::{TestApp, TestUser};

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    create_jpeg_with_exif(width, height, &[])
}

pub fn create_jpeg_with_exif(width: u32, height: u32, exif: &[u8]) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, y| Rgb([x as u8, y as u8, (x * y) as u8]));
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new(&mut file);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    image.write_with_encoder(encoder).unwrap();
    file
}

impl TestApp {
    pub fn upload_photo(
        &self,
        user: &TestUser,
        id: Uuid,
        kind: &str,
        file: Vec<u8>,
    ) -> TestRequest {
        let form = MultipartForm::new()
            .add_text("id", id)
            .add_text("kind", kind)
            .add_text("takenAt", self.state.clock.now().to_rfc3339())
            .add_part("file", Part::bytes(file).file_name("photo.jpg"));
        self.post(user, "/photos").multipart(form)
    }

    /// Returns the sorted file names in the directory of `owner`'s photos.
    pub fn list_photo_files(&self, owner: &TestUser) -> Vec<String> {
        let directory = self.state.config.photo_directory.join(owner.id.to_string());
        let entries = directory.read_dir().into_iter().flatten();
        entries
            .map(|entry| entry.unwrap().file_name().into_string().unwrap())
            .sorted()
            .collect()
    }
}
