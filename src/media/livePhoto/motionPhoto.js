import { joinFields } from '~/media/binaryFields';
import { createMinimalExif, insertApp1Segments } from '~/media/jpeg/jpegMetadata';

const XMP_SIGNATURE = 'http://ns.adobe.com/xap/1.0/\0';

// Readers match these namespace prefixes literally.
function createXmpPacket(movieSizeBytes, stillTime) {
    return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description rdf:about=""
      xmlns:GCamera="http://ns.google.com/photos/1.0/camera/"
      xmlns:Container="http://ns.google.com/photos/1.0/container/"
      xmlns:Item="http://ns.google.com/photos/1.0/container/item/"
      GCamera:MotionPhoto="1"
      GCamera:MotionPhotoVersion="1"
      GCamera:MotionPhotoPresentationTimestampUs="${Math.round(stillTime * 1e6)}">
      <Container:Directory>
        <rdf:Seq>
          <rdf:li rdf:parseType="Resource">
            <Container:Item Item:Mime="image/jpeg" Item:Semantic="Primary" Item:Length="0" Item:Padding="0"/>
          </rdf:li>
          <rdf:li rdf:parseType="Resource">
            <Container:Item Item:Mime="video/mp4" Item:Semantic="MotionPhoto" Item:Length="${movieSizeBytes}"/>
          </rdf:li>
        </rdf:Seq>
      </Container:Directory>
    </rdf:Description>
  </rdf:RDF>
</x:xmpmeta>`;
}

/** Returns a file in Motion Photo format 1.0: the JPEG with the container XMP, then the MP4. `stillTime` is in seconds. */
export function createMotionPhoto(jpegBytes, movieBytes, stillTime) {
    const xmpPayload = joinFields(XMP_SIGNATURE, createXmpPacket(movieBytes.length, stillTime));
    // Exif comes first, as in a camera's file.
    return joinFields(insertApp1Segments(jpegBytes, [createMinimalExif(), xmpPayload]), movieBytes);
}
