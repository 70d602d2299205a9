//! Verifies an uploaded JPEG and re-encodes its pixels, which drops EXIF and all other metadata.

use std::fmt::Display;

use anyhow::Context;
use axum::body::Bytes;
use image::metadata::Orientation;
use image::{DynamicImage, RgbImage};
use jpeg_encoder::{ColorType, Encoder};
use tokio::sync::Semaphore;
use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::colorspace::ColorSpace;
use zune_jpeg::zune_core::options::DecoderOptions;

use crate::blocking::run_blocking_with_permit;
use crate::error::{ApiError, ApiResult};

const MAX_PIXEL_COUNT: usize = 25_000_000;
const THUMBNAIL_SIZE_PX: u32 = 256;
const JPEG_QUALITY: u8 = 80;

/// Bounds memory: the largest photo takes over 200 MB while it is processed.
static PROCESSING_PERMITS: Semaphore = Semaphore::const_new(2);

pub struct SanitizedPhoto {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// Returns `file` upright and without metadata, at full size and as a thumbnail.
pub async fn sanitize_jpeg(file: Bytes) -> ApiResult<SanitizedPhoto> {
    run_blocking_with_permit(&PROCESSING_PERMITS, move || {
        let image = decode_jpeg(&file)?;
        Ok(SanitizedPhoto {
            full: encode_jpeg(&image)?,
            thumbnail: encode_jpeg(&create_thumbnail(&image))?,
        })
    })
    .await
}

/// Uses zune-jpeg directly, because the image crate accepts a truncated file and fills it with grey.
fn decode_jpeg(file: &[u8]) -> ApiResult<DynamicImage> {
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .set_max_width(usize::MAX)
        .set_max_height(usize::MAX)
        .jpeg_set_out_colorspace(ColorSpace::RGB);
    let mut decoder = JpegDecoder::new_with_options(ZCursor::new(file), options);

    decoder.decode_headers().map_err(reject_file)?;
    let header = decoder.info().context("the decoded JPEG has no header")?;
    validate_dimensions(header.width.into(), header.height.into())?;

    let pixels = decoder.decode().map_err(reject_file)?;
    let mut image = RgbImage::from_raw(header.width.into(), header.height.into(), pixels)
        .map(DynamicImage::from)
        .ok_or_else(|| reject_file("its pixel data does not match its dimensions"))?;

    let exif = decoder.exif();
    if let Some(orientation) = exif.and_then(|chunk| Orientation::from_exif_chunk(chunk)) {
        image.apply_orientation(orientation);
    }
    Ok(image)
}

fn validate_dimensions(width: usize, height: usize) -> ApiResult<()> {
    match width * height {
        // JPEG can defer the height until after the pixels, which would bypass the limit.
        0 => Err(reject_file("its header declares a dimension of 0")),
        1..=MAX_PIXEL_COUNT => Ok(()),
        _ => Err(ApiError::limit_exceeded(
            "file",
            format!("file must have <= {MAX_PIXEL_COUNT} pixels, got {width} x {height}"),
        )),
    }
}

/// `DynamicImage::thumbnail` alone would enlarge an image that is smaller than a thumbnail.
fn create_thumbnail(image: &DynamicImage) -> DynamicImage {
    image.thumbnail(
        image.width().min(THUMBNAIL_SIZE_PX),
        image.height().min(THUMBNAIL_SIZE_PX),
    )
}

/// Uses jpeg-encoder, which is three times as fast as the image crate's encoder. `image` is RGB.
fn encode_jpeg(image: &DynamicImage) -> anyhow::Result<Vec<u8>> {
    let mut file = Vec::new();
    let (width, height) = (image.width().try_into()?, image.height().try_into()?);
    Encoder::new(&mut file, JPEG_QUALITY).encode(
        image.as_bytes(),
        width,
        height,
        ColorType::Rgb,
    )?;
    Ok(file)
}

fn reject_file(cause: impl Display) -> ApiError {
    ApiError::rejected(
        "invalidPhoto",
        format!("file must be a complete JPEG: {cause}"),
    )
    .with_field("file")
}
