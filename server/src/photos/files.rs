//! Photo files under `PHOTO_DIRECTORY`. Once it has photos, the server never creates that
//! directory: its volume may be unmounted, and files written in its place would be lost.

use std::fs::{self, File};
use std::io::{ErrorKind, Write};
use std::path::{Path, PathBuf};

use anyhow::Context;
use serde::Deserialize;
use tempfile::NamedTempFile;
use utoipa::ToSchema;
use uuid::Uuid;

use super::jpeg::SanitizedPhoto;
use crate::state::AppState;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PhotoSize {
    #[default]
    Full,
    Thumbnail,
}

pub async fn prepare_photo_directory(state: &AppState) -> anyhow::Result<()> {
    let directory = &state.config.photo_directory;
    let describe_failure = || format!("cannot write to PHOTO_DIRECTORY {}", directory.display());
    let has_photos = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM photos WHERE uploaded) AS "has_photos!""#
    )
    .fetch_one(&state.pool)
    .await?;
    if !has_photos {
        fs::create_dir_all(directory).with_context(describe_failure)?;
    }
    NamedTempFile::new_in(directory).with_context(describe_failure)?;
    Ok(())
}

pub async fn read_photo_file(
    photo_directory: &Path,
    storage_key: &str,
    size: PhotoSize,
) -> anyhow::Result<Vec<u8>> {
    let path = get_photo_path(photo_directory, storage_key, size);
    tokio::fs::read(&path)
        .await
        .with_context(|| format!("failed to read {}", path.display()))
}

/// Returns once both files would survive a power failure, since the phone then deletes its copy.
pub async fn write_photo_files(
    photo_directory: &Path,
    storage_key: &str,
    photo: SanitizedPhoto,
) -> anyhow::Result<()> {
    let full_path = get_photo_path(photo_directory, storage_key, PhotoSize::Full);
    let thumbnail_path = get_photo_path(photo_directory, storage_key, PhotoSize::Thumbnail);

    tokio::task::spawn_blocking(move || {
        write_file_atomically(&full_path, &photo.full)?;
        write_file_atomically(&thumbnail_path, &photo.thumbnail)
    })
    .await?
    .with_context(|| {
        format!(
            "failed to write {storage_key} in {}",
            photo_directory.display()
        )
    })
}

/// Removes every photo and thumbnail of `owner_id`. Succeeds when there are none.
pub async fn remove_owner_files(photo_directory: &Path, owner_id: Uuid) -> anyhow::Result<()> {
    let directory = photo_directory.join(owner_id.to_string());
    let result = match tokio::fs::remove_dir_all(&directory).await {
        // The owner has no files only if photo_directory itself exists.
        Err(error) if error.kind() == ErrorKind::NotFound => {
            tokio::fs::metadata(photo_directory).await.map(drop)
        }
        result => result,
    };
    result.with_context(|| format!("failed to remove {}", directory.display()))
}

fn get_photo_path(photo_directory: &Path, storage_key: &str, size: PhotoSize) -> PathBuf {
    let extension = match size {
        PhotoSize::Full => "jpg",
        PhotoSize::Thumbnail => "thumbnail.jpg",
    };
    photo_directory.join(storage_key).with_extension(extension)
}

/// The temporary file is in the owner's directory, so erasure also removes one that a crash left.
fn write_file_atomically(path: &Path, contents: &[u8]) -> anyhow::Result<()> {
    let directory = path.parent().context("path has no parent directory")?;
    create_owner_directory(directory)?;

    let mut temporary_file = NamedTempFile::new_in(directory)?;
    temporary_file.write_all(contents)?;
    temporary_file.as_file().sync_all()?;
    temporary_file.persist(path)?;
    File::open(directory)?.sync_all()?;
    Ok(())
}

fn create_owner_directory(directory: &Path) -> std::io::Result<()> {
    match fs::create_dir(directory) {
        Ok(()) => File::open(directory.join(".."))?.sync_all(),
        Err(error) if error.kind() == ErrorKind::AlreadyExists => Ok(()),
        Err(error) => Err(error),
    }
}
