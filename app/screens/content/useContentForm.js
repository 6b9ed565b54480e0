import { useState } from 'react';
import { createFieldError } from '@batchslate/functions/domain/errors';
import { pickFields } from '@batchslate/functions/domain/fieldChanges';
import { contentFormSchema } from '@batchslate/functions/domain/schemas/content';
import { useAction } from '../../hooks/useAction';
import { useRecordForm } from '../../hooks/useRecordForm';
import { pickUpload } from '../../services/files/pickFiles';
import { uploadContentFile } from '../../services/saves/contentUploads';

const NO_SOURCE = { fileKey: null, fileName: null, sizeBytes: 0, videoUrl: null, documentUrl: null };

export function useContentForm({ record, topicId, order }) {
  const [file, setFile] = useState(null);

  /** An item with a new file is saved as a draft first. Its old file stays until the new one is stored. */
  async function saveThenUpload(fields, save, id) {
    const awaitsUpload = Boolean(fields.fileName) && !fields.fileKey;
    if (!awaitsUpload) return save();
    if (!file) throw createFieldError('fileName', 'Choose the file again');
    const previousSource =
      record?.fileKey && record.type === fields.type ? pickFields(record, Object.keys(NO_SOURCE)) : {};
    const result = await save({ fields: { ...fields, ...previousSource, published: false } });
    uploadContentFile({ id, topicId }, { file, shouldPublish: fields.published });
    return result;
  }

  const form = useRecordForm({
    saveName: 'saveContentItem',
    schema: contentFormSchema,
    noun: 'Item',
    record,
    defaults: {
      topicId,
      order,
      type: 'video',
      title: '',
      description: '',
      batchIds: [],
      published: true,
      ...NO_SOURCE,
    },
    fileField: 'fileKey',
    wrapSave: saveThenUpload,
  });
  const { setValue, setError, clearErrors, getValues } = form.methods;
  const action = useAction((message) => setError('fileName', { message }));

  function setSourceFile(pickedFile) {
    setFile(pickedFile);
    clearErrors(Object.keys(NO_SOURCE));
    const values = {
      ...NO_SOURCE,
      ...(pickedFile && { fileName: pickedFile.name, sizeBytes: pickedFile.sizeBytes }),
    };
    for (const [name, value] of Object.entries(values)) setValue(name, value);
  }

  async function pickFile() {
    const pickedFile = await pickUpload(getValues('type'));
    if (pickedFile) setSourceFile(pickedFile);
  }

  /** A typed link moves to the other type's field; a file of the wrong type is dropped. */
  function changeType(type) {
    if (type === getValues('type')) return;
    const link = getValues('videoUrl') ?? getValues('documentUrl');
    setSourceFile(null);
    setValue('type', type);
    setValue(`${type}Url`, link);
  }

  return { form, changeType, pickFile: () => action.run(pickFile), removeFile: () => setSourceFile(null) };
}
